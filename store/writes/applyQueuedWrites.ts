type Versioned = { updatedAt: string };
type DeletableWrite<Payload> = Versioned & { recordId: string; payload: Payload };

export function isLater(record: Versioned, other: Versioned): boolean {
  return Date.parse(record.updatedAt) > Date.parse(other.updatedAt);
}

/** Returns the records that the server will hold once `writes` are sent, without tombstones. */
export function applyQueuedWrites<Payload extends { isDeleted: boolean }>(
  storedRecords: Record<string, Payload & Versioned>,
  writes: DeletableWrite<Payload>[]
): (Payload & Versioned)[] {
  const records = { ...storedRecords };
  for (const write of writes) {
    const storedRecord = records[write.recordId];
    if (!storedRecord || isLater(write, storedRecord)) {
      records[write.recordId] = { ...write.payload, updatedAt: write.updatedAt };
    }
  }
  return Object.values(records).filter((record) => !record.isDeleted);
}
