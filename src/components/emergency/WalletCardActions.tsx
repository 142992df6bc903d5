import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import { useHasReferenceData } from '../../hooks/useHasReferenceData';
import { useToday } from '../../hooks/useNow';
import { renderWalletCardHtml } from '../../services/print/walletCard';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { useCardContent } from './useCardContent';

const FAILURE_TEXT = 'The wallet card could not be prepared. Please try again.';

export function WalletCardActions() {
  const { documents } = usePlatform();
  const toaster = useToaster();
  const today = useToday();
  const content = useCardContent();
  // A card printed during a restore would state that its fields were not entered.
  if (!useHasReferenceData()) return null;

  async function printCard() {
    try {
      await documents.printHtml(renderWalletCardHtml(content, today));
    } catch {
      toaster.showError(FAILURE_TEXT);
    }
  }

  async function shareCard() {
    try {
      const markup = renderWalletCardHtml(content, today);
      const outcome = await documents.sharePdf(markup, `daytide-wallet-card-${today}.pdf`);
      if (outcome === 'unavailable') {
        toaster.showError('Sharing is not available on this phone. Try printing instead.');
      }
    } catch {
      toaster.showError(FAILURE_TEXT);
    }
  }

  return (
    <Card title="Wallet card">
      <AppText tone="muted">
        A helper cannot open a locked phone. This card folds to the size of a bank card.
      </AppText>
      <ActionButton icon="print-outline" label="Print wallet card" onPress={printCard} />
      <ActionButton icon="share-outline" label="Share as PDF" onPress={shareCard} />
    </Card>
  );
}
