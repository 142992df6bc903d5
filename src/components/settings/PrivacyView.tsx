import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

// docs/privacy.md states the same facts in more detail. Change the two together.
const SECTIONS = [
  {
    title: 'What Daytide keeps',
    paragraphs: [
      'Your name, e-mail address, account ID and settings, and what you enter: your diary, medications, contacts, messages, questions and emergency card.',
      'From your address book, it keeps only the name and number that you pick.',
      'There are no adverts and no tracking.',
    ],
  },
  {
    title: 'Where it is kept',
    paragraphs: [
      'On this phone, and in your backup, which Daytide’s provider stores with Google’s Firebase service.',
      'Signing in also leaves a temporary record of the name and address that you typed, and of your internet address in scrambled form.',
    ],
  },
  {
    title: 'Who can see it',
    paragraphs: [
      'Other Daytide users cannot. The provider’s staff who look after the backup can, and anyone who can read your e-mail could sign in as you.',
      'Anyone using your phone can open Daytide, unless you turn on quick unlock.',
      'Your doctor and your contacts see only what you show, print or send them.',
    ],
  },
  {
    title: 'Your choices',
    paragraphs: [
      'Export gives you a copy of your records. Sign out clears this phone and keeps your backup.',
      'If you switch to a different account without signing out, the first account’s records stay hidden on this phone until that account signs in again or you remove the app.',
      'Deleting a record removes its words from your backup. Its type, times and numbers stay until you delete your account. Logged doses keep a deleted medication’s name.',
      'Delete account removes your backup and clears this phone. Another phone keeps its copy until you clear it there.',
    ],
  },
];

export function PrivacyView() {
  return SECTIONS.map(({ title, paragraphs }) => (
    <Card key={title} title={title}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Card>
  ));
}
