import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

// Before Android 13 the only option is FLAG_SECURE, which also disables screenshots.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Android captures the recents thumbnail before JavaScript can draw the privacy cover. */
const withHiddenRecentsThumbnail: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'daytide-recents-thumbnail',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withHiddenRecentsThumbnail;
