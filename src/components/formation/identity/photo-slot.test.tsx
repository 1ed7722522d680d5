import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrder, ORDER_PATH, pressButton, renderWizard } from '@test/formation';
import { advanceTime } from '@test/render-app';

const UPLOAD_ROUTE = `POST ${ORDER_PATH}/people/sam/photos`;

async function takeSelfie(routes = {}) {
  const app = await renderWizard('step=identity', { routes });
  await pressButton('Take a selfie for Sam Okafor');
  await pressButton('Take photo');
  return app;
}

it('deletes every local copy once the photo is uploaded', async () => {
  const { api, services } = await takeSelfie({ [UPLOAD_ROUTE]: buildOrder() });

  await pressButton('Use photo');

  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(services.media.files.size).toBe(0);
});

it('holds the photo where the next launch deletes it', async () => {
  const { services } = await takeSelfie();

  const [uri] = services.media.files;

  expect(services.media.moveToTemporaryDirectory).toHaveBeenCalledWith(
    expect.objectContaining({ uri }),
  );
});

it('deletes the photo on Retake', async () => {
  const { services } = await takeSelfie();

  await pressButton('Retake');

  expect(services.media.files.size).toBe(0);
});

it('retries a failed upload without another photo', async () => {
  const { api, services } = await takeSelfie();
  await pressButton('Use photo');
  api.routes[UPLOAD_ROUTE] = buildOrder();

  await pressButton('Retry upload for Sam Okafor');

  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
  expect(services.media.resizeImage).toHaveBeenCalledTimes(1);
});

it('deletes a photo that failed to upload on leaving the step', async () => {
  const { services } = await takeSelfie();
  await pressButton('Use photo');

  await pressButton('Back');

  expect(services.media.files.size).toBe(0);
});

it('deletes a photo that is resized after the camera has closed', async () => {
  const { services } = await renderWizard('step=identity');
  const resizeImage = services.media.resizeImage.getMockImplementation()!;
  services.media.resizeImage.mockImplementation(async (image, maxSide) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return resizeImage(image, maxSide);
  });
  await pressButton('Take a selfie for Sam Okafor');
  await pressButton('Take photo');

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
  await advanceTime(1000);

  expect(services.media.files.size).toBe(0);
});

it('says so when a photo cannot be read', async () => {
  const { services } = await renderWizard('step=identity');
  services.media.resizeImage.mockRejectedValue(new Error('undecodable'));
  await pressButton('Add photo ID for Sam Okafor');

  await pressButton('Choose from library');

  expect(screen.getByText(/couldn’t read that photo/)).toBeOnTheScreen();
});
