import { at } from '../../../test/harness';
import { ALL_ON } from '../../../test/sent';
import { ROUTE_NAMES } from './send';

const reason = 'Called in';

/** What a route takes, with the real ids of `aFullDepartment` and every optional value filled in. */
export function samplesFor(scene) {
  return {
    ...accountSamples(scene),
    ...memberSamples(scene),
    ...officerSamples(scene),
    ...reportSamples(),
    ...rosterSamples(scene),
    ...scheduleSamples(scene),
  };
}

function about({ id }, body?) {
  return { params: { id }, body };
}

function accountSamples({ member, challenge, invitee, resetToken, calendarToken }) {
  const { email, password } = member;
  return {
    'POST /auth/login': { body: { email, password } },
    'POST /auth/web/login': { body: { email, password } },
    'POST /auth/mfa': { body: challenge },
    'POST /auth/web/mfa': { body: challenge },
    'POST /auth/mfa/resend': { body: { challengeId: challenge.challengeId } },
    'POST /auth/forgot-password': { body: { email } },
    'POST /auth/reset-password': { body: { token: resetToken, password } },
    'GET /auth/invitation': { query: { token: invitee.token } },
    'POST /auth/invitation': { body: { token: invitee.token, password } },
    'GET /calendar.ics': { query: { token: calendarToken } },
  };
}

function memberSamples({ open, held, colleague, ...scene }) {
  const morning = { start: held.start, end: at('2027-06-14 12:00') };
  return {
    'GET /months/:month': { params: { month: '2027-06' }, query: { station: 'Station 1' } },
    'GET /shifts/:id': about({ id: open.shiftId }),
    'POST /spots/:id/assign': about(open, {
      start: open.start,
      end: at('2027-06-12 12:00'),
      memberId: scene.member.id,
      reason,
      override: false,
    }),
    'POST /spots/:id/release': about(held, { memberId: scene.member.id, reason }),
    'POST /spots/:id/clock-in': about(scene.underWay),
    'GET /spots/:id/report': about(scene.reported),
    'POST /spots/:id/report': about(scene.unreported, {
      endAt: scene.unreported.end,
      callCount: 2,
      notes: 'Flat tyre',
      equipmentIssue: true,
    }),
    'POST /spots/:id/help/cant': about(open),
    'GET /spots/:id/partners': { ...about(held), query: morning },
    'GET /spots/:spotId/partners/:partnerId': {
      params: { spotId: held.id, partnerId: colleague.id },
      query: morning,
    },
    'POST /trades': {
      body: {
        spotId: held.id,
        toMemberId: colleague.id,
        returnSpotId: scene.colleagues.id,
        ...morning,
      },
    },
    'GET /trades/:id': about(scene.giveaway),
    'POST /trades/:id/pick-up': about(scene.giveaway),
    'POST /trades/:id/cancel': about(scene.ownOffer),
    'POST /trades/:id/turn-down': about(scene.directOffer),
    'POST /trades/:id/back-out': about(scene.pending),
    'GET /alerts': { query: { cursor: '1000' } },
    'POST /alerts/:id/read': about(scene.alert),
    'GET /me/shifts/past': { query: { cursor: held.start } },
    'PUT /me/prefs': { body: ALL_ON },
    'POST /me/time-away': {
      body: { kind: 'weekly', weekdays: [1], startTime: '08:00', endTime: '17:00' },
    },
    'DELETE /me/time-away/:id': about(scene.timeAway),
  };
}

function officerSamples({ member, open, held, gap, spare, pending, reported, publication }) {
  const move = { memberId: member.id, fromSpotId: spare.id };
  return {
    'POST /trades/:id/approve': about(pending, { toMemberId: member.id }),
    'POST /trades/:id/decline': about(pending, { toMemberId: member.id, reason }),
    'GET /spots/:id/help': about(gap),
    'POST /spots/:id/help': about(gap, { message: 'We are short' }),
    'GET /spots/:id/members': about(open),
    'GET /spots/:id/cover': about(gap),
    'POST /spots/:id/cover': about(gap, { moves: [{ ...move, toSpotId: gap.id }], reason }),
    'POST /spots/:id/move': about(gap, { ...move, reason, override: true }),
    'POST /spots/:id/mark-out': about(held, { memberId: member.id, reason }),
    'PUT /spots/:id/times': about(reported, {
      clockInAt: reported.start,
      endAt: reported.end,
      reason,
    }),
    'GET /members/:id': about(member),
    'GET /publications/:id': about(publication),
    'GET /months/:month/crews': { params: { month: '2027-07' } },
  };
}

function reportSamples() {
  const filter = { from: '2027-06-01', to: '2027-06-30', search: 'e', only: 'equipment' };
  return Object.fromEntries(
    ROUTE_NAMES.filter((name) => name.startsWith('GET /reports/')).map((name) => [
      name,
      { query: { ...filter, ...(name.endsWith('/download') ? { format: 'csv' } : { page: 1 }) } },
    ]),
  );
}

function rosterSamples({ member, invitee, station, qualification, trackerKey }) {
  const person = {
    displayName: 'June Park',
    email: 'june@example.org',
    phone: '555 0100',
    role: 'member',
    qualifications: ['emt'],
    active: true,
  };
  const card = { qualification: 'medic', expiresOn: '2027-06-10' };
  const skill = { name: 'Rescue', covers: ['emt'], needsCertification: true };
  const corrections = {
    headingRow: 1,
    columns: { 0: 'name' },
    qualifications: { Rope: { key: 'emt' } },
    roles: { Chief: 'officer' },
    statuses: { Reserve: 'inactive' },
    skipsUnknownQualifications: false,
    dateOrder: 'monthFirst',
    leftOutRows: [3],
    sheet: '',
  };
  const file = Buffer.from('Name,Email,Qualifications\nJune Park,june@example.org,Rope\nAl Ng,,\n');
  return {
    'PATCH /department': {
      body: {
        name: 'Pine Ridge',
        enabled: true,
        timezone: 'America/Denver',
        requiresTradeApproval: false,
        clockInWindowMin: 15,
        maxConsecutiveHours: 36,
        minRestHours: 8,
        withdrawCutoffHours: 48,
        allowsPartShifts: false,
        minPartMinutes: 120,
        monthlyMinimumHours: 24,
      },
    },
    'POST /members': { body: { ...person, invite: true } },
    'PATCH /members/:id': about(member, person),
    'PUT /members/:id/certifications': about(member, { certifications: [card] }),
    'GET /members/:id/removal': about(member),
    'DELETE /members/:id': about(member),
    'POST /members/:id/invite': about(invitee),
    'POST /invitations': { body: { memberIds: [invitee.id] } },
    'POST /roster/preview': { query: { corrections }, body: file },
    'POST /roster/import': { query: { corrections }, body: file },
    'POST /stations': { body: { name: 'Airfield' } },
    'PATCH /stations/:id': about(station, { name: 'Airfield' }),
    'DELETE /stations/:id': about(station),
    'POST /qualifications': { body: skill },
    'PATCH /qualifications/:key': { params: { key: qualification.key }, body: skill },
    'DELETE /qualifications/:key': { params: { key: qualification.key } },
    'POST /tracker/keys': { body: { name: 'Second tracker' } },
    'DELETE /tracker/keys/:id': about(trackerKey),
    'POST /tracker/certifications': {
      body: { certifications: [{ ...card, email: member.email, withdrawn: false }] },
    },
  };
}

function scheduleSamples({ member, held, template, pattern, published }) {
  const needs = { label: 'Medic', requiredQuals: ['medic'], required: true };
  const shift = { name: 'Standby', station: 'Airfield', start: held.start, end: held.end };
  const duty = { name: 'Night', startTime: '19:00', lengthMinutes: 720, isHomeShift: false };
  const spotId = template.spots[0].id;
  const staffed = {
    templateId: template.id,
    stationId: pattern.stationId,
    anchorDate: '2027-06-01',
    crews: [{ name: 'A', offsetDays: 0, seats: [{ spotId, memberId: member.id }] }],
  };
  const publishing = {
    from: '2027-07-02',
    to: '2027-07-03',
    patternIds: [pattern.id],
    replaceCancelled: true,
    fillOpenSpots: true,
  };
  return {
    'POST /shifts': { body: { ...shift, isHomeShift: false, spots: [needs] } },
    'PATCH /shifts/:id': {
      ...about({ id: held.shiftId }, { ...shift, spots: [{ ...needs, id: held.id }] }),
      query: { scope: 'later' },
    },
    'DELETE /shifts/:id': { ...about(published), query: { scope: 'later', reason } },
    'POST /shifts/:id/copy': about(published, { date: '2027-07-09' }),
    'GET /shifts/:id/later': about(published),
    'POST /templates': { body: { ...duty, spots: [needs] } },
    'PUT /templates/:id': about(template, { ...duty, spots: [{ ...needs, id: spotId }] }),
    'DELETE /templates/:id': about(template),
    'POST /patterns': { body: { ...staffed, repeat: { kind: 'rotation', cycle: '100' } } },
    'PUT /patterns/:id': about(pattern, {
      ...staffed,
      repeat: { kind: 'weekly', weekdays: [1], everyWeeks: 2 },
    }),
    'DELETE /patterns/:id': about(pattern),
    'POST /publications/preview': { body: publishing },
    'POST /publications': { body: publishing },
  };
}
