import { shallow } from 'zustand/vanilla/shallow';

import type { DiaryRepository, DiaryState } from '../../types/diary';
import type { Session } from '../../types/session';
import { writeAppearance } from './sessionStorage';

/** Applies the profile's theme and text size, and caches them for screens with no open account. */
export function followProfileAppearance(
  { platform, store }: Session,
  repository: DiaryRepository,
): void {
  function applyProfile({ profile }: DiaryState) {
    if (!profile) return;
    const appearance = { theme: profile.theme, textScale: profile.textScale };
    if (shallow(appearance, store.getState().appearance)) return;
    store.setState({ appearance });
    writeAppearance(platform.storage, appearance).catch((error: unknown) =>
      console.warn('Appearance cache write failed:', error),
    );
  }

  applyProfile(repository.store.getState());
  repository.store.subscribe(applyProfile);
}
