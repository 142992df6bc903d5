import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText variant="heading" role="heading" aria-level={2}>
      {title}
    </AppText>
  );
}
