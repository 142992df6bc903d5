import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

// docs/privacy.md states the same facts in more detail. Change the two together.
const SECTIONS = [
  {
    title: 'What Daytide keeps',
    paragraphs: [
      'Your name, e-mail address, account ID and settings, and what you enter: your diary, medications, contacts, messages, questions and emergency card.',
      'There are no adverts and no tracking. From your address book, it keeps only the name and number that you pick.',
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
