import type { DemoStore } from './demo-store';

export async function seedCounts(_store: DemoStore): Promise<void> {}
