/*
 * What each outsider gets from each route and event, aimed at what the owner has (see scene.ts). An
 * event's refusal is written as its HTTP status. Where every outsider is refused, `entitled` names
 * someone who is not, which shows that the request was sound. Rows run in this order.
 */
const TABLE = `
request                                 signedOut  new  stranger  blocked  minor  parted  suspended  deleted  entitled
GET /policies                           ok         ok   ok        ok       ok     ok      ok         ok
GET /catalog                            ok         ok   ok        ok       ok     ok      ok         ok
GET /auth/options                       ok         ok   ok        ok       ok     ok      ok         ok
POST /auth/code                         ok         ok   ok        ok       ok     ok      ok         ok
POST /auth/verify                       400        400  400       400      400    400     400        400
POST /auth/revoke                       ok         ok   ok        ok       ok     ok      ok         ok
GET /auth/oauth/providers               ok         ok   ok        ok       ok     ok      ok         ok
POST /auth/oauth/start                  400        400  400       400      400    400     400        400
GET /auth/oauth/callback                400        400  400       400      400    400     400        400
POST /auth/oauth/finish                 404        404  404       404      404    404     404        404

GET /me                                 401        ok   ok        ok       ok     ok      ok         401
GET /me/export                          401        ok   ok        ok       ok     ok      ok         401
PATCH /me/preferences                   401        403  ok        ok       ok     ok      403        401
POST /me/adulthood                      401        403  409       409      409    409     403        401
PUT /me/photo                           401        403  ok        ok       ok     ok      403        401
DELETE /me/photo                        401        403  ok        ok       ok     ok      403        401
PUT /me/push-token                      401        403  ok        ok       ok     ok      403        401
DELETE /me/push-token                   401        ok   ok        ok       ok     ok      ok         401
POST /feedback                          401        ok   ok        ok       ok     ok      403        401

GET /discover                           401        403  ok        ok       ok     ok      403        401
GET /users/:id                          401        403  ok        404      404    404     403        401
GET /users/:id/photo                    401        403  ok        404      404    404     403        401
POST /blocks                            401        403  ok        ok       404    ok      403        401
GET /blocks                             401        403  ok        ok       ok     ok      403        401
DELETE /blocks/:userId                  401        403  ok        ok       ok     ok      403        401
presence                                401        403  ok        ok       ok     ok      403        401

GET /conversations/with/:userId         401        403  404       ok       404    ok      403        401
POST /conversations                     401        403  ok        404      404    404     403        401
GET /conversations                      401        403  ok        ok       ok     ok      403        401
GET /conversations/:id                  401        403  404       404      404    404     403        401      owner
GET /conversations/:id/messages         401        403  404       404      404    404     403        401      owner
GET /conversations/:id/search           401        403  404       404      404    404     403        401      owner
GET /conversations/:id/changes          401        403  404       404      404    404     403        401      owner
POST /conversations/:id/read            401        403  404       404      404    404     403        401      owner
PUT /conversations/:id/mute             401        403  404       404      404    404     403        401      owner
GET /messages/:id                       401        403  404       404      404    404     403        401      owner
message:send                            401        403  404       404      404    404     403        401      owner
message:send (own chat)                 401        403  404       403      404    403     403        401      partner
chat:typing                             401        403  ok        ok       ok     ok      403        401
POST /corrections (message)             401        403  404       404      404    404     403        401      partner
POST /corrections (own chat)            401        403  404       403      404    403     403        401      partner
GET /corrections/received               401        403  ok        ok       ok     ok      403        401

POST /expressions                       401        403  ok        ok       ok     ok      403        401
GET /expressions                        401        403  ok        ok       ok     ok      403        401
POST /expressions/look-up               401        403  ok        ok       ok     ok      403        401
GET /expressions/:id                    401        403  404       404      404    404     403        401      owner
PATCH /expressions/:id                  401        403  404       404      404    404     403        401      owner
POST /cards/:id/reviews                 401        403  404       404      404    404     403        401      owner
POST /cards/:id/undo                    401        403  404       404      404    404     403        401      owner
DELETE /expressions/:id                 401        403  404       404      404    404     403        401      owner
POST /expressions/:id/restore           401        403  404       404      404    404     403        401      owner
GET /cards/holding                      401        403  ok        ok       ok     ok      403        401
GET /cards/due                          401        403  ok        ok       ok     ok      403        401
POST /expressions/import/preview        401        403  ok        ok       ok     ok      403        401
POST /expressions/import                401        403  ok        ok       ok     ok      403        401
GET /expressions/import/progress        401        403  ok        ok       ok     ok      403        401
GET /expressions/export                 401        403  ok        ok       ok     ok      403        401

GET /practice                           401        403  ok        ok       ok     ok      403        401
GET /decks                              401        403  ok        ok       ok     ok      403        401
POST /decks/answers                     401        403  ok        ok       ok     ok      403        401
POST /translate                         401        403  ok        ok       ok     ok      403        401
GET /translate/status                   401        403  ok        ok       ok     ok      403        401
POST /ai/correct                        401        403  ok        ok       ok     ok      403        401
GET /ai/allowance                       401        403  ok        ok       ok     ok      403        401

GET /writing/prompt                     401        403  ok        ok       ok     ok      403        401
GET /writing/status                     401        403  ok        ok       ok     ok      403        401
POST /writing                           401        403  ok        ok       ok     ok      403        401
GET /writing                            401        403  ok        ok       ok     ok      403        401
GET /writing/partners                   401        403  ok        ok       ok     ok      403        401
POST /writing/corrections/read          401        403  ok        ok       ok     ok      403        401
GET /writing/:id                        401        403  404       404      404    404     403        401      partner
PATCH /writing/:id                      401        403  404       404      404    404     403        401      owner
POST /writing/:id/ai-correction         401        403  404       404      404    404     403        401      owner
POST /corrections (writing)             401        403  404       404      404    404     403        401      partner

POST /reports (user)                    401        403  ok        ok       404    ok      403        401
POST /reports (message)                 401        403  404       404      404    404     403        401      partner
POST /reports (own chat)                401        403  404       ok       404    ok      403        401
POST /reports (writing)                 401        403  404       ok       404    404     403        401      partner
POST /reports (room)                    401        403  ok        404      404    404     403        401
GET /moderation/reports                 401        403  403       403      403    403     403        401      moderator
POST /moderation/reports/:id/resolve    401        403  403       403      403    403     403        401      moderator
GET /moderation/suspensions             401        403  403       403      403    403     403        401      moderator
DELETE /moderation/suspensions/:userId  401        403  403       403      403    403     403        401      moderator
GET /moderation/actions                 401        403  403       403      403    403     403        401      moderator
GET /moderation/feedback                401        403  403       403      403    403     403        401      moderator

GET /rooms                              401        403  ok        ok       ok     ok      403        401
room:offer                              401        403  404       404      404    404     403        401
room:join                               401        403  ok        404      404    404     403        401
room:raiseHand                          401        403  ok        404      404    404     403        401
room:mute                               401        403  403       404      404    404     403        401      owner
room:promote                            401        403  403       404      404    404     403        401      owner
room:muteOthers                         401        403  403       404      404    404     403        401      owner
room:leave                              401        403  ok        404      404    404     403        401
room:close                              401        403  404       404      404    404     403        401      owner
POST /rooms                             401        403  ok        ok       ok     ok      403        401

PUT /me/profile                         401        ok   ok        ok       ok     ok      403        401
POST /auth/logout                       401        ok   ok        ok       ok     ok      ok         401
DELETE /me                              401        ok   ok        ok       ok     ok      ok         401
`;

const [header, ...lines] = TABLE.split('\n')
  .filter(Boolean)
  .map((line) => line.split(/ {2,}/));

export const outsiders = header.slice(1, -1);

export const accessTable = lines.map(([label, ...cells]) => ({
  label,
  /** The route or event, without the case in brackets. */
  name: label.replace(/ \(.*/, ''),
  expected: Object.fromEntries(outsiders.map((outsider, index) => [outsider, cells[index]])),
  entitled: cells[outsiders.length],
}));
