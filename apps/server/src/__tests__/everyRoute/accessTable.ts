// The status that each caller gets for a route's sample, which names the member's own spots, offers
// and alerts. The stranger is another department's admin. Decide a new row; do not copy it from a run.
const TABLE = `
route                                   nobody  member  officer admin   removed stranger
GET /health                             200     200     200     200     200     200
GET /openapi.json                       200     200     200     200     200     200
GET /calendar.ics                       200     200     200     200     200     200
POST /auth/login                        200     200     200     200     200     200
POST /auth/mfa                          200     200     200     200     200     200
POST /auth/mfa/resend                   200     200     200     200     200     200
POST /auth/web/login                    200     200     200     200     200     200
POST /auth/web/mfa                      200     200     200     200     200     200
POST /auth/forgot-password              204     204     204     204     204     204
POST /auth/reset-password               204     204     204     204     204     204
GET /auth/invitation                    200     200     200     200     200     200
POST /auth/invitation                   204     204     204     204     204     204

POST /auth/logout                       401     204     204     204     401     204
GET /me                                 401     200     200     200     401     200
GET /me/sync                            401     200     200     200     401     200
GET /me/calendar                        401     200     200     200     401     200
POST /me/calendar                       401     200     200     200     401     200
DELETE /me/calendar                     401     200     200     200     401     200
GET /me/certifications                  401     200     200     200     401     200
GET /me/hours                           401     200     200     200     401     200
GET /me/prefs                           401     200     200     200     401     200
PUT /me/prefs                           401     200     200     200     401     200
GET /me/shifts                          401     200     200     200     401     200
GET /me/shifts/past                     401     200     200     200     401     200
GET /me/time-away                       401     200     200     200     401     200
POST /me/time-away                      401     200     200     200     401     200
GET /me/trades                          401     200     200     200     401     200
GET /alerts                             401     200     200     200     401     200
POST /alerts/read-all                   401     204     204     204     401     204
GET /department                         401     200     200     200     401     200
GET /stations                           401     200     200     200     401     200
GET /months/:month                      401     200     200     200     401     200
GET /giveaways                          401     200     200     200     401     200
GET /shifts/:id                         401     200     200     200     401     404
POST /spots/:id/assign                  401     200     200     200     401     404
POST /spots/:id/release                 401     200     200     200     401     404
GET /spots/:id/report                   401     200     200     200     401     404
GET /trades/:id                         401     200     200     200     401     404
POST /trades/:id/pick-up                401     200     200     200     401     404

POST /spots/:id/clock-in                401     200     422     422     401     404
POST /spots/:id/report                  401     200     422     422     401     404
GET /spots/:id/partners                 401     200     422     422     401     404
GET /spots/:spotId/partners/:partnerId  401     200     422     422     401     404
POST /trades                            401     200     422     422     401     404
POST /trades/:id/cancel                 401     200     422     422     401     404
POST /trades/:id/turn-down              401     200     422     422     401     404
POST /trades/:id/back-out               401     200     409     409     401     404
POST /spots/:id/help/cant               401     204     404     404     401     404
POST /alerts/:id/read                   401     204     404     404     401     404
DELETE /me/time-away/:id                401     204     404     404     401     404

GET /approvals                          401     403     200     200     401     200
POST /trades/:id/approve                401     403     200     200     401     404
POST /trades/:id/decline                401     403     200     200     401     404
GET /gaps                               401     403     200     200     401     200
GET /spots/:id/help                     401     403     200     200     401     404
POST /spots/:id/help                    401     403     200     200     401     404
GET /spots/:id/members                  401     403     200     200     401     404
GET /spots/:id/cover                    401     403     200     200     401     404
POST /spots/:id/cover                   401     403     200     200     401     404
POST /spots/:id/move                    401     403     200     200     401     404
POST /spots/:id/mark-out                401     403     200     200     401     404
PUT /spots/:id/times                    401     403     200     200     401     404
GET /members                            401     403     200     200     401     200
GET /members/:id                        401     403     200     200     401     404
GET /templates                          401     403     200     200     401     200
GET /patterns                           401     403     200     200     401     200
GET /crew-choices                       401     403     200     200     401     200
GET /months/:month/crews                401     403     200     200     401     200
GET /publications/latest                401     403     200     200     401     200
GET /publications/:id                   401     403     200     200     401     404
GET /reports/hours                      401     403     200     200     401     200
GET /reports/hours/download             401     403     200     200     401     200
GET /reports/coverage                   401     403     200     200     401     200
GET /reports/coverage/download          401     403     200     200     401     200
GET /reports/shift-reports              401     403     200     200     401     200
GET /reports/shift-reports/download     401     403     200     200     401     200
GET /reports/missed-clock-ins           401     403     200     200     401     200
GET /reports/missed-clock-ins/download  401     403     200     200     401     200
GET /reports/trades                     401     403     200     200     401     200
GET /reports/trades/download            401     403     200     200     401     200
GET /reports/certifications             401     403     200     200     401     200
GET /reports/certifications/download    401     403     200     200     401     200
GET /reports/history                    401     403     200     200     401     200
GET /reports/history/download           401     403     200     200     401     200

PATCH /department                       401     403     403     200     401     200
GET /department/checklist               401     403     403     200     401     200
POST /members                           401     403     403     200     401     200
PATCH /members/:id                      401     403     403     200     401     404
PUT /members/:id/certifications         401     403     403     200     401     404
GET /members/:id/removal                401     403     403     200     401     404
DELETE /members/:id                     401     403     403     204     401     404
POST /members/:id/invite                401     403     403     200     401     404
POST /invitations                       401     403     403     200     401     200
POST /roster/preview                    401     403     403     200     401     200
POST /roster/import                     401     403     403     200     401     200
POST /stations                          401     403     403     200     401     200
PATCH /stations/:id                     401     403     403     200     401     404
DELETE /stations/:id                    401     403     403     204     401     404
POST /qualifications                    401     403     403     200     401     200
PATCH /qualifications/:key              401     403     403     200     401     404
DELETE /qualifications/:key             401     403     403     204     401     404
GET /tracker/keys                       401     403     403     200     401     200
POST /tracker/keys                      401     403     403     200     401     200
DELETE /tracker/keys/:id                401     403     403     204     401     404
POST /shifts                            401     403     403     200     401     200
PATCH /shifts/:id                       401     403     403     200     401     404
DELETE /shifts/:id                      401     403     403     204     401     404
POST /shifts/:id/copy                   401     403     403     200     401     404
GET /shifts/:id/later                   401     403     403     200     401     404
POST /templates                         401     403     403     200     401     200
PUT /templates/:id                      401     403     403     200     401     404
DELETE /templates/:id                   401     403     403     204     401     404
POST /patterns                          401     403     403     200     401     404
PUT /patterns/:id                       401     403     403     200     401     404
DELETE /patterns/:id                    401     403     403     204     401     404
POST /publications/preview              401     403     403     200     401     404
POST /publications                      401     403     403     200     401     404

POST /tracker/certifications            401     401     401     401     401     401
`;

const [[, ...callers], ...rows] = TABLE.split('\n')
  .filter(Boolean)
  .map((line) => line.split(/(?<![A-Z]) +/));

export const ACCESS = rows.map(([name, ...statuses]) => [
  name,
  Object.fromEntries(callers.map((caller, index) => [caller, Number(statuses[index])])),
]);
