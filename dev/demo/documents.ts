import type { DemoStore } from './demo-store';

export async function seedDocuments(_store: DemoStore): Promise<void> {}
