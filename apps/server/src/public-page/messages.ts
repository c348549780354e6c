import type { Language } from '@phone-shop/domain';

const tr = {
  inStock: 'Stokta',
  vatIncluded: 'KDV dahil',
  askForPrice: 'Fiyat için mağazaya danışın',
  specifications: 'Özellikler',
  condition: 'Durum',
  storage: 'Hafıza',
  colour: 'Renk',
  batteryHealth: 'Pil sağlığı',
  replacedParts: 'Değişen parçalar',
  warranty: 'Garanti',
  noWarranty: 'Garantisi yok',
  underWarranty: 'Garantili',
  photos: 'Fotoğraflar',
  call: 'Ara',
  unavailableTitle: 'Artık satışta değil',
  unavailableMessage:
    'Bu cihaz satılmış ya da yayından kaldırılmış olabilir. Benzer cihazlar için mağazaya danışın.',
  formatPercent: (value: number) => `%${value}`,
  formatWarrantyEnd: (date: string) => `${date} tarihine kadar`,
  formatPhotoLabel: (photoNumber: number) => `Fotoğraf ${photoNumber}`,
  formatEnquiry: (title: string, url: string) =>
    `Merhaba, ${title} hakkında bilgi almak istiyorum: ${url}`,
};

const en: typeof tr = {
  inStock: 'In stock',
  vatIncluded: 'VAT included',
  askForPrice: 'Ask the store for the price',
  specifications: 'Specifications',
  condition: 'Condition',
  storage: 'Storage',
  colour: 'Colour',
  batteryHealth: 'Battery health',
  replacedParts: 'Replaced parts',
  warranty: 'Warranty',
  noWarranty: 'No warranty',
  underWarranty: 'Under warranty',
  photos: 'Photos',
  call: 'Call',
  unavailableTitle: 'No longer available',
  unavailableMessage:
    'This device may have been sold or taken off display. Ask the store about similar devices.',
  formatPercent: (value) => `${value}%`,
  formatWarrantyEnd: (date) => `Until ${date}`,
  formatPhotoLabel: (photoNumber) => `Photo ${photoNumber}`,
  formatEnquiry: (title, url) => `Hello, I'd like to ask about the ${title}: ${url}`,
};

export const MESSAGES: Record<Language, typeof tr> = { tr, en };
