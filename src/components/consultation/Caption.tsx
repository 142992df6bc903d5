import { AppText } from '../common/AppText';

interface CaptionProps {
  text: string;
}

export function Caption({ text }: CaptionProps) {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}
