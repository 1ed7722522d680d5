import { useEffect, useImperativeHandle, type ReactElement } from 'react';

import type { CameraPreviewProps } from '@/lib/services/media';

const WIDTH = 900;
const HEIGHT = 1200;

const SCENES = {
  back: `
    <rect width="900" height="1200" fill="#5d4a3c"/>
    <rect x="150" y="410" width="600" height="380" rx="28" fill="#e9e4f2"/>
    <text x="185" y="475" font-family="sans-serif" font-size="36" fill="#3b3560">SPECIMEN ID</text>
    <rect x="185" y="510" width="170" height="220" rx="12" fill="#b9c4d8"/>
    <circle cx="270" cy="595" r="44" fill="#c58f6a"/>
    <path d="M200 730a70 70 0 0 1 140 0z" fill="#33507a"/>
    <path d="M390 540h300M390 595h220M390 650h270M390 705h160" stroke="#a39cc0" stroke-width="20"/>`,
  front: `
    <rect width="900" height="1200" fill="#9db4c8"/>
    <ellipse cx="450" cy="1200" rx="380" ry="360" fill="#33507a"/>
    <ellipse cx="450" cy="530" rx="195" ry="215" fill="#33261f"/>
    <ellipse cx="450" cy="620" rx="175" ry="230" fill="#c58f6a"/>
    <path d="M385 590v1M515 590v1" stroke="#33261f" stroke-width="30" stroke-linecap="round"/>
    <path d="M390 725q60 45 120 0" fill="none" stroke="#7a4632" stroke-width="12" stroke-linecap="round"/>`,
};

/** Shows and photographs a drawn specimen, so that the preview needs no webcam. */
export function CameraPreview({ ref, facing, onReady }: CameraPreviewProps): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SCENES[facing]}</svg>`;
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  useEffect(onReady, [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri, width: WIDTH, height: HEIGHT }),
  }));
  return (
    <img
      alt=""
      src={uri}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
