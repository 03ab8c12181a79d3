import type { Point } from '@frutear/core/geo';
import { type Place, wallClock, wallClockMonth } from '@frutear/core/place';
import { MINUTE_MS } from '@frutear/core/time';
import { meetingPoint } from '@frutear/core/walkRules';
import type { Stop, Walk, WalkInput } from '@frutear/core/walks';
import { format } from 'date-fns/format';
import { isSameMinute } from 'date-fns/isSameMinute';
import { nextSaturday } from 'date-fns/nextSaturday';
import { t } from 'i18next';
import { createClientId } from './clientId';
import type { WalkSchedule } from './format/dates';
import { getServerTimeMs } from './serverTime';

/** Wall-clock values in the meeting point's time zone. */
interface DraftTiming {
  /** "2027-10-31" */
  date: string;
  /** "09:00" */
  time: string;
  durationMin: number;
}

export interface WalkDraft extends DraftTiming {
  clientId: string;
  title: string;
  capacity: number;
  meet: Point;
  meetNote: string;
  stops: Stop[];
  /** Set when the draft edits an existing walk. */
  original: { walkId: string; startsAt: string; durationMin: number; attendeeCount: number } | null;
  /** Whether a create request with this `clientId` may already have reached the server. */
  wasSubmitted: boolean;
  isModified: boolean;
}

export function createDraft(meet: Point): WalkDraft {
  return {
    clientId: createClientId(),
    title: t('planner.defaultTitle'),
    date: format(nextSaturday(getServerTimeMs()), 'yyyy-MM-dd'),
    time: '09:00',
    durationMin: 120,
    capacity: 12,
    meet,
    meetNote: '',
    stops: [],
    original: null,
    wasSubmitted: false,
    isModified: false,
  };
}

function getWalkTiming({ startsAt, endsAt, utcOffsetMin }: Walk): DraftTiming {
  const localTime = wallClock(startsAt, utcOffsetMin);
  return {
    date: localTime.slice(0, 10),
    time: localTime.slice(11),
    durationMin: Math.ceil((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS),
  };
}

export function createCopyDraft(walk: Walk): WalkDraft {
  const { time, durationMin } = getWalkTiming(walk);
  return {
    ...createDraft(meetingPoint(walk)),
    title: walk.title,
    time,
    durationMin,
    capacity: walk.capacity,
    meetNote: walk.meetNote ?? '',
    stops: walk.stops.filter((stop) => stop.available),
  };
}

export function createEditDraft(walk: Walk): WalkDraft {
  const timing = getWalkTiming(walk);
  return {
    ...createCopyDraft(walk),
    ...timing,
    stops: walk.stops,
    original: {
      walkId: walk.id,
      startsAt: walk.startsAt,
      durationMin: timing.durationMin,
      attendeeCount: walk.attendeeCount,
    },
  };
}

export const getDraftMonth = (draft: WalkDraft) => wallClockMonth(draft.date);

export const getDraftTreeIds = (draft: WalkDraft) => draft.stops.map(({ treeId }) => treeId);

/** Returns "2027-10-31T09:00", or null while the date or time is incomplete. */
export function getDraftLocalTime({ date, time }: WalkDraft): string | null {
  const localTime = `${date}T${time}`;
  return /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(localTime) ? localTime : null;
}

/** `place` must describe the draft's meeting point at its local start time. */
export function getDraftSchedule(draft: WalkDraft, place: Place): WalkSchedule {
  const endMs = Date.parse(place.instant) + draft.durationMin * MINUTE_MS;
  return {
    startsAt: place.instant,
    endsAt: new Date(endMs).toISOString(),
    timeZone: place.timeZone,
    utcOffsetMin: place.utcOffsetMin,
  };
}

export function buildWalkInput(draft: WalkDraft, { startsAt, endsAt }: WalkSchedule): WalkInput {
  const { title, capacity, meet, meetNote } = draft;
  return {
    title,
    capacity,
    startsAt,
    endsAt,
    meetLat: meet.lat,
    meetLng: meet.lng,
    meetNote,
    treeIds: getDraftTreeIds(draft),
  };
}

/** Omits unedited times: the form rounds to minutes, which the server would announce as a change. */
export function buildWalkChange(draft: WalkDraft, schedule: WalkSchedule): Partial<WalkInput> {
  const input = buildWalkInput(draft, schedule);
  const isTimingUnchanged =
    draft.original?.durationMin === draft.durationMin &&
    isSameMinute(draft.original.startsAt, schedule.startsAt);
  return isTimingUnchanged ? { ...input, startsAt: undefined, endsAt: undefined } : input;
}
