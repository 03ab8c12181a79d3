import { WALKING_SPEED_MPS } from '@frutear/core/geo';
import { t } from 'i18next';
import { getLocale } from '../../i18n/locale';

export function formatDistance(metres: number): string {
  const roundedM = metres < 100 ? Math.round(metres) : Math.round(metres / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  const digits = roundedM < 10_000 ? 1 : 0;
  const kilometres = (metres / 1000).toLocaleString(getLocale(), {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return `${kilometres} km`;
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatRouteLength(metres: number): string {
  const minutes = Math.max(1, Math.round(metres / WALKING_SPEED_MPS / 60));
  return t('walk.routeLength', {
    distance: formatDistance(metres),
    duration: formatDuration(minutes),
  });
}
