-- The language of the member's app, in which the server writes their calendar mail.
CREATE TYPE member_language AS ENUM ('en', 'de', 'fr');
ALTER TABLE users ADD COLUMN language member_language NOT NULL DEFAULT 'en';
