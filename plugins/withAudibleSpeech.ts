import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-speech uses the app's audio session, whose default category is muted in silent mode.
 * Setting the category does not activate the session, so other audio stops only when speech starts.
 */
const withAudibleSpeech: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const sourceWithImport = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: 'import AVFoundation',
      tag: 'daytide-audio-import',
      anchor: /^import React$/,
      offset: 0,
      comment: '//',
    }).contents;

    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: sourceWithImport,
      newSrc: '    try? AVAudioSession.sharedInstance().setCategory(.playback, mode: .spokenAudio)',
      tag: 'daytide-audio-session',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withAudibleSpeech;
