/**
 * The time prefix keeps consecutive records on one page of the ID index. With random IDs, a commit
 * of 50 records would rewrite 50 index pages.
 */
export function createRecordId(createdAt: number, randomId: string): string {
  return `${Math.floor(createdAt).toString(36)}-${randomId}`;
}
