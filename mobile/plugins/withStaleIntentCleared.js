const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL = 'super.onCreate(null)';

const CLEAR_STALE_INTENT = `val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`;

/** Android gives a restored activity the intent that first launched it, which would import that intent's PDF again. */
module.exports = function withStaleIntentCleared(appConfig) {
  return withMainActivity(appConfig, (config) => {
    const { contents, path } = config.modResults;
    if (contents.includes(CLEAR_STALE_INTENT)) return config;
    if (!contents.includes(SUPER_CALL)) throw new Error(`${path} does not call ${SUPER_CALL}`);
    config.modResults.contents = contents.replace(SUPER_CALL, `${CLEAR_STALE_INTENT}\n    ${SUPER_CALL}`);
    return config;
  });
};
