import { useWindowDimensions } from 'react-native';

import { TEXT_SCALE_RANGE } from '../../domain/records/limits';
import { formatTextScale } from '../../domain/textScale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';

export function TextSizePreview() {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Card title="Is this easy to read?">
        <AppText>Your diary and emergency card use this size.</AppText>
        <AppText variant="caption" tone="muted">
          Small print looks like this.
        </AppText>
      </Card>
      {fontScale > 1 && (
        <Notice
          text={`Your phone’s own larger text setting also applies, up to ${formatTextScale(TEXT_SCALE_RANGE.max)} in total.`}
        />
      )}
    </>
  );
}
