import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetPoint, SAO_PAULO } from '../src/geo';
import { advanceStopProgress, INITIAL_STOP_PROGRESS } from '../src/stopProgress';

const offsetEast = (metres) => offsetPoint(SAO_PAULO, metres, 0);
const STOPS = [offsetEast(200), offsetEast(400)];

function getStopIndexAfter(positionsEastM) {
  const progress = positionsEastM
    .map(offsetEast)
    .reduce(
      (current, position) => advanceStopProgress(current, STOPS, position),
      INITIAL_STOP_PROGRESS,
    );
  return progress.stopIndex;
}

test('a reached stop stays current while it can be confirmed', () => {
  assert.equal(getStopIndexAfter([0, 195, 245]), 0);
});

test('leaving a reached stop advances to the next one', () => {
  assert.equal(getStopIndexAfter([0, 195, 260]), 1);
});

test('a stop that was never reached stays current', () => {
  assert.equal(getStopIndexAfter([0, 160, 300]), 0);
});

test('progress ends at the last stop', () => {
  assert.equal(getStopIndexAfter([200, 300, 400, 600]), 1);
});
