import { i18n } from '../../locales';

/** The zones that people know by a name other than their city. */
export function getNamedTimeZones(): Record<string, string> {
  return i18n.t('settings.organization.timeZones', { returnObjects: true });
}

/** Returns "Mountain Time (Denver)" for America/Denver, and "Buenos Aires" for a zone without a name. */
export function getTimeZoneLabel(timeZone: string): string {
  return getNamedTimeZones()[timeZone] ?? timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
