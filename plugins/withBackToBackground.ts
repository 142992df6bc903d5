import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Back can destroy the activity while JavaScript keeps running, and expo-speech and
 * expo-quick-actions then fail in the next activity. This moves the task to the background instead,
 * which Expo's template does only before Android 12.
 */
const withBackToBackground: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '      if (moveTaskToBack(false)) return',
      tag: 'daytide-back-to-background',
      anchor: /override fun invokeDefaultOnBackPressed\(\)/,
      offset: 1,
      comment: '      //',
    }).contents;
    return modConfig;
  });

export default withBackToBackground;
