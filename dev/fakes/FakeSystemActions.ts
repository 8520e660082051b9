import type { SystemActions } from '../../src/services/types';

export class FakeSystemActions implements SystemActions {
  readonly sharedTexts: string[] = [];
  openSettingsCount = 0;
  isSplashScreenVisible = true;
  colorScheme = 'system';

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setColorScheme(scheme: string): void {
    this.colorScheme = scheme;
  }
}
