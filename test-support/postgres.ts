import { randomUUID } from "node:crypto";

import { Client } from "pg";

/** A superuser's URL. `.ci/with-postgres` sets it. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url: string, sql: string): Promise<unknown[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function createPostgresDatabase(): Promise<{ url: string; drop(): Promise<unknown> }> {
  if (!POSTGRES_URL) throw new Error("TEST_DATABASE_URL is not set.");
  const name = `wheel_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(POSTGRES_URL, `CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => queryPostgres(POSTGRES_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
