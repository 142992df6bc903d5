import { useNavigation } from '@react-navigation/native';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import type { NoOffDay } from '../../domain/records/events';
import { getDayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { deleteEvents } from '../../services/commands/eventCommands';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmedButton } from '../common/ConfirmedButton';
import { createDeletePrompt } from '../common/deletePrompt';
import { StackPage } from '../common/StackPage';

export function NoOffDayDetail({ record }: { record: NoOffDay }) {
  const navigation = useNavigation();
  const context = useCommandContext();
  const toaster = useToaster();

  async function deleteEntry() {
    const result = await deleteEvents(context, [{ entity: 'noOffDays', record }]);
    if (!result.ok) return toaster.showError(result.refusal.message);
    navigation.goBack();
    toaster.showSuccess('Entry deleted');
  }

  return (
    <StackPage title="No off time">
      <Card title={formatDay(getDayKey(record.at, record.offsetMinutes), 'full')}>
        <AppText>
          You recorded that this day had no off time. It counts as a logged day in your averages.
        </AppText>
      </Card>
      <ConfirmedButton label="Delete" {...createDeletePrompt('entry')} onConfirm={deleteEntry} />
    </StackPage>
  );
}
