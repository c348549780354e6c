import type { DemoStore } from './demo-store';

export async function seedAccessories(_store: DemoStore): Promise<void> {}
