-- Up Migration

-- Digests of the hours and the parts that a signer was shown. Earlier signatures have none.
ALTER TABLE attachments ADD COLUMN labor_digest uuid, ADD COLUMN parts_digest uuid;
