const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_INSERTIONS = [
  {
    tag: 'current-intent-import',
    anchor: /^import android\.os\.Bundle/,
    offset: 0,
    newSrc: 'import android.content.Intent',
  },
  {
    tag: 'current-intent-on-create',
    anchor: /override fun onCreate\(savedInstanceState/,
    offset: 1,
    newSrc: `    val isLaunchedFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isLaunchedFromHistory) intent.data = null`,
  },
  {
    tag: 'current-intent-on-new-intent',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`,
  },
];

/**
 * Keeps the intent that `Linking.getInitialURL` reads on Android current. Android gives a recreated activity the
 * intent that first launched it, so `onCreate` removes that URL. A link that restarts a terminated process reaches
 * `onNewIntent` before JavaScript runs, and React Native drops it, so `onNewIntent` stores it.
 */
module.exports = function withCurrentIntent(appConfig) {
  return withMainActivity(appConfig, (config) => {
    for (const insertion of KOTLIN_INSERTIONS) {
      config.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: config.modResults.contents,
        comment: '//',
      }).contents;
    }
    return config;
  });
};
