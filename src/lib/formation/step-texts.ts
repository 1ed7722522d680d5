import type { Step } from '@/lib/formation/steps';

interface StepText {
  /** Names the step inside a sentence. */
  subject: string;
  title: string;
  description: string;
  help: string[];
}

export const STEP_TEXTS: Record<Step, StepText> = {
  name: {
    subject: 'the company name',
    title: 'Name your company',
    description: 'We check it against the register as you type.',
    help: [
      'The register ignores small differences when it compares names: capitals, punctuation, a final “s”, and words such as “The”, “UK” and “& Co”.',
      'We don’t check trade marks. Search for your name at the Intellectual Property Office before you build a brand on it.',
    ],
  },
  office: {
    subject: 'the registered office',
    title: 'Where is it based?',
    description: 'Official post goes to the registered office. It must be a UK street address.',
    help: [
      'Anyone can look up a registered office. You can use your home, but it then becomes public, even if directors give another service address.',
      'The company stays in the part of the UK where it is first registered. It can move office within that part later.',
    ],
  },
  directors: {
    subject: 'the directors',
    title: 'Who runs it?',
    description: 'You need at least one director, aged 16 or over. It can be you.',
    help: [
      'Directors are legally responsible for the company and its filings. They don’t have to live in the UK.',
      'The register shows a director’s name, nationality, country of residence, service address, and month and year of birth. The home address and day of birth stay private.',
    ],
  },
  shareholders: {
    subject: 'the shares',
    title: 'Who owns it?',
    description: 'Most new companies start with 100 shares of £1.',
    help: [
      'Each shareholder pays the company the value of their shares. That is the most they can lose as a shareholder, and is not what the company is worth.',
      'All shares are ordinary shares, with one vote each and an equal right to dividends.',
    ],
  },
  control: {
    subject: 'who controls the company',
    title: 'Who controls it?',
    description: 'The register lists each person with significant control (PSC).',
    help: [
      'Anyone with more than 25% of the shares has significant control. We work that out from your shareholders.',
      'So does anyone who can appoint or remove most of the directors, or who directs the company in another way. Most new companies have nobody like that.',
    ],
  },
  sic: {
    subject: 'the business activities',
    title: 'What will it do?',
    description: 'Search in your own words and pick up to four activities (SIC codes).',
    help: [
      'SIC codes sort companies for statistics. Pick the closest: they don’t limit what the company may do.',
      'You can change them in any confirmation statement. If the company won’t trade yet, search for “dormant”.',
    ],
  },
  identity: {
    subject: 'the identity photos',
    title: 'Verify each director',
    description: 'A passport or driving licence, and a selfie.',
    help: [
      'Your formation agent compares the two photos with the details you entered.',
      'Each director also needs a Companies House personal code before we can file. You can pay first and add it afterwards.',
    ],
  },
  review: {
    subject: 'the package',
    title: 'Check everything',
    description: 'This is what we send to the register.',
    help: [
      'A red check must be fixed before you go on. An amber one can wait, and your formation agent will help with it.',
      'If you change an answer, we ask you to confirm the statements again.',
    ],
  },
  payment: {
    subject: 'the payment',
    title: 'Pay and send',
    description: 'A formation agent reviews your application, then files it.',
    help: [
      'You can cancel for a full refund until we file. If the register rejects the application, we refund you too.',
      'Priority review puts you first in our queue. It is not same-day registration.',
    ],
  },
};
