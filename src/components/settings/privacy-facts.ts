import type { FactGroup } from '@/components/settings/fact-section';
import { formatCount } from '@/lib/format';

/** `retentionYears` is the server's setting, and undefined until it has been fetched. */
export function buildPrivacyFacts(retentionYears: number | undefined): FactGroup[] {
  const erasureTime =
    retentionYears === undefined
      ? 'at the end of the legal retention period'
      : `${formatCount(retentionYears, 'year')} after the application ended`;
  return [
    {
      title: 'On our servers',
      facts: [
        {
          icon: 'search',
          title: 'Searches',
          text: "Results are saved for about a day, for everyone's use, and aren't linked to your account. Your network address is used briefly to limit how often the register is asked.",
        },
        {
          icon: 'person',
          title: 'Your account',
          text: 'Your email address, settings, watchlist and alerts are kept until you delete your account.',
        },
        {
          icon: 'key',
          title: 'Sign-ins',
          text: "A request for a code is kept for about a day, with the code and your network address scrambled. A device's sign-in and notification address are kept until it signs out or goes unused for 90 days.",
        },
        {
          icon: 'create',
          title: 'Draft applications',
          text: "People's details and ID photos are kept until you delete the draft or your account. Our agents can't see a draft.",
        },
        {
          icon: 'briefcase',
          title: 'Paid applications',
          text: `The law makes us keep these, even if you delete your account. People's details and ID photos are erased ${erasureTime}. The rest is erased then too, unless you still have your account.`,
        },
        {
          icon: 'shield-checkmark',
          title: "Directors' personal codes",
          text: 'These are encrypted, and erased when the application ends.',
        },
        {
          icon: 'chatbubbles',
          title: 'Chat',
          text: 'Messages and images are kept until you delete your account.',
        },
        {
          icon: 'card',
          title: 'Payments',
          text: 'We keep the amount, date, result and reference for our accounts. We never see your card number.',
        },
      ],
    },
    {
      title: 'On this device',
      facts: [
        {
          icon: 'lock-closed',
          title: 'Removed when you sign out',
          text: 'Your sign-in and unsent text, which are encrypted. Unsent images, recently viewed companies and the saved copy of your watchlist and alerts.',
        },
        {
          icon: 'phone-portrait',
          title: 'Kept when you sign out',
          text: 'Your theme and the lock setting. Saved search results and company records, for use offline. A copy of the last PDF you shared, until you sign out.',
        },
        {
          icon: 'finger-print',
          title: 'Face and fingerprint',
          text: 'Your device checks these. Duly only learns whether the check passed.',
        },
      ],
    },
    {
      title: 'Who else sees it',
      facts: [
        {
          icon: 'people',
          title: 'Our agents',
          text: "They see paid applications and their chat. Each time an agent opens an ID photo, it's recorded.",
        },
        {
          icon: 'business',
          title: 'Companies House',
          text: 'It receives searches without your identity, and an application when we file it. Most of a filed application becomes public; home addresses and full dates of birth do not, unless you give your home as a public address.',
        },
        {
          icon: 'paper-plane',
          title: 'Delivery and payment',
          text: 'Our email provider delivers your codes, and our payment provider takes your payment. Apple or Google delivers notifications, which name the company but never quote your chat.',
        },
      ],
    },
  ];
}
