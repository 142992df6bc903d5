import { fireEvent, screen } from '@testing-library/react-native';

import { createRejectingMock, FIRST_PHRASE, openSpeakScreen } from '../support/emergencyCard';
import { pressControl } from '../support/renderApp';

describe('Speak for me', () => {
  test('a tap reads the phrase aloud', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl(/I am not drunk/);
    expect(platform.speech.speak).toHaveBeenCalledWith(FIRST_PHRASE);
  });

  test('an interrupted phrase leaves its successor marked as speaking', async () => {
    let finishUtterance = () => undefined;
    function startUtterance() {
      finishUtterance();
      return new Promise((resolve) => (finishUtterance = resolve));
    }
    await openSpeakScreen({ platform: { speech: { speak: startUtterance } } });
    await pressControl(/I am not drunk/);
    await pressControl(/sit down/);
    expect(screen.getByRole('button', { name: /sit down/ })).toHaveTextContent(/Speaking/);
  });

  test('a speech failure suggests showing the words', async () => {
    await openSpeakScreen({ platform: { speech: { speak: createRejectingMock() } } });
    await pressControl(/I am not drunk/);
    expect(screen.getByText(/show the words instead/)).toBeOnTheScreen();
  });

  test('leaving stops the speech', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl('Back');
    expect(platform.speech.stop).toHaveBeenCalled();
  });

  test('the display stays on until the screen closes', async () => {
    const { platform } = await openSpeakScreen();
    const releaseScreen = platform.system.keepScreenAwake.mock.results.at(-1).value;
    expect(releaseScreen).not.toHaveBeenCalled();
    await pressControl('Back');
    expect(releaseScreen).toHaveBeenCalled();
  });

  test('Call dials the first emergency contact', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl('Call Helen');
    expect(platform.telephony.startCall).toHaveBeenCalledWith('+442079460123');
  });

  test('Text addresses the first emergency contact', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl('Text Helen');
    expect(platform.telephony.composeSms).toHaveBeenCalledWith(
      '+442079460123',
      expect.stringContaining('I need help'),
    );
  });

  test('an edited phrase replaces the default', async () => {
    await openSpeakScreen();
    await pressControl('Edit phrases');
    fireEvent.changeText(screen.getByLabelText('Phrase 1'), 'パーキンソン病です。');
    await pressControl('Save');
    expect(await screen.findByText('パーキンソン病です。')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_PHRASE)).toBeNull();
  });
});
