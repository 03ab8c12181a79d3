/** Inserts "Message 1" to "Message <messageCount>" into each empty thread, bypassing the rate limit. */
export async function insertMessages(database, walkIds, authorId, messageCount) {
  await database.sql(
    `insert into messages (walk_id, seq, user_id, kind, text, created_at)
     select walk_id, seq, $2, 'text', 'Message ' || seq, now()
     from generate_series(1, $3::int) as seq, unnest($1::uuid[]) as walk_id`,
    [walkIds, authorId, messageCount],
  );
  await database.sql('update walks set last_seq = $2 where id = any($1)', [walkIds, messageCount]);
}
