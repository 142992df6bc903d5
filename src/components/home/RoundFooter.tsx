import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useCommandContext } from '../../contexts/AccountContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Round } from '../../domain/adherence/rounds';
import type { FeaturedRound } from '../../domain/doses/featuredRound';
import { createRoundRequest, logRound } from '../../services/commands/doseCommands';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { DoseQuestionBody } from './DoseQuestionBody';
import { formatRoundAction, formatRoundTime } from './roundText';
import { useDoseLogger } from './useDoseLogger';
import type { DoseSchedule } from './useDoseSchedule';

interface LogRoundButtonProps {
  round: Round;
  schedule: DoseSchedule;
  minHeight: number;
}

function LogRoundButton({ round, schedule, minHeight }: LogRoundButtonProps) {
  const context = useCommandContext();
  const { submitCommand, question } = useDoseLogger();

  function logWholeRound() {
    const request = createRoundRequest(round);
    return submitCommand((allowDuplicate) => logRound(context, { ...request, allowDuplicate }));
  }

  return (
    <>
      <ActionButton
        variant="primary"
        label={formatRoundAction(round)}
        onPress={logWholeRound}
        style={{ minHeight }}
      />
      {question && (
        <Sheet title={question.title} onClose={question.onCancel}>
          <DoseQuestionBody question={question} doseLogs={schedule.doseLogs} />
        </Sheet>
      )}
    </>
  );
}

interface RoundFooterProps {
  featured: FeaturedRound;
  schedule: DoseSchedule;
}

/** The log button, or the text that replaces it. They share a height, so logging moves nothing. */
export function RoundFooter({ featured, schedule }: RoundFooterProps) {
  const { palette, textScale, isCompact } = useTheme();
  const minHeight = Math.round(MIN_TARGET_SIZE * textScale);
  if (featured.kind !== 'logged') {
    return <LogRoundButton round={featured.round} schedule={schedule} minHeight={minHeight} />;
  }

  const { nextRound } = featured;
  return (
    <View style={[styles.logged, { minHeight, backgroundColor: palette.goldTint }]}>
      {!isCompact && <Icon name="time-outline" color={palette.gold} />}
      <AppText variant="label" maxScale={1.7} centered>
        {nextRound ? `Next dose ${formatRoundTime(nextRound, schedule.today)}` : 'All logged'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logged: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
