import { usePlatform } from '../contexts/PlatformContext';
import { useToaster } from '../contexts/ToastContext';
import { formatPhone } from '../domain/input/phone';

/** Opens the dialler or the SMS composer, and reports a failure to open. Neither method rejects. */
export function useTelephony() {
  const { telephony } = usePlatform();
  const toaster = useToaster();

  async function startCall(phone: string) {
    toaster.dismiss();
    const outcome = await telephony.startCall(phone).catch(() => 'failed' as const);
    if (outcome === 'opened') return;
    toaster.showError(`The call could not be started. The number is ${formatPhone(phone)}.`);
  }

  // An opened composer gets no confirmation, because the user may not have sent the message.
  async function composeSms(phone: string, text: string) {
    toaster.dismiss();
    const outcome = await telephony.composeSms(phone, text).catch(() => 'failed' as const);
    if (outcome === 'opened') return;
    toaster.showError(
      outcome === 'unavailable'
        ? 'Text messages are not available on this phone.'
        : 'The message could not be opened.',
      { label: 'Call instead', onPress: () => startCall(phone) },
    );
  }

  return { startCall, composeSms };
}
