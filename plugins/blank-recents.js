const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/** From Android 13, the app switcher's picture can be switched off without blocking screenshots. */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)',
      tag: 'blank-recents',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return activity;
  });
