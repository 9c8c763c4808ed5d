export function formatAppCount(t, appCount) {
  return appCount > 0 ? t('common.appCount', { count: appCount }) : t('common.none');
}
