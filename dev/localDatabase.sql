-- The local test login. Run it as a PostgreSQL superuser; a second run changes nothing.
SELECT $$CREATE ROLE penside LOGIN CREATEDB PASSWORD 'penside'$$
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'penside') \gexec

SELECT $$CREATE DATABASE penside OWNER penside TEMPLATE template0 ENCODING 'UTF8'$$
WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = 'penside') \gexec
