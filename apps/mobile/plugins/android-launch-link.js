// `Linking.getInitialURL` reads the activity's intent. JavaScript cannot tell an intent that Android has replayed
// from a second tap on the same link, so `MainActivity` keeps its intent current.
const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'clear-replayed-link',
    anchor: /override fun onCreate\(/,
    newSrc: `    // Android repeats the original intent when it recreates the activity or reopens it from Recents.
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.data = null
    }`,
  },
  {
    tag: 'store-new-link',
    anchor: /class MainActivity/,
    newSrc: `  // A link that restores a killed process arrives here, before JavaScript listens for links.
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

module.exports = function withAndroidLaunchLink(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents, language } = activityConfig.modResults;
    let source = AndroidConfig.CodeMod.addImports(contents, ['android.content.Intent'], language === 'java');
    for (const insertion of INSERTIONS) {
      source = CodeGenerator.mergeContents({ ...insertion, src: source, offset: 1, comment: '//' }).contents;
    }
    activityConfig.modResults.contents = source;
    return activityConfig;
  });
};
