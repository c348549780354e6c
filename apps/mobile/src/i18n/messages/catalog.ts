import { defineMessages } from '../define-messages';

export const catalog = defineMessages({
  en: {
    model: 'Model',
    chooseModel: 'Choose model',
    searchPlaceholder: 'Brand or model',
    useTypedModel: 'Use “{{modelText}}”',
    deviceType: 'Device type',
    sections: { recent: 'Recent in this store', catalog: 'Catalog', typed: 'Not in the list?' },
    suggestedFromImei: 'Suggested from the IMEI',
    lastPrice: {
      purchase: 'Last bought for {{amount}}',
      sale: 'Last sold for {{amount}}',
    },
  },
  tr: {
    model: 'Model',
    chooseModel: 'Model seç',
    searchPlaceholder: 'Marka veya model',
    useTypedModel: '“{{modelText}}” adını kullan',
    deviceType: 'Cihaz türü',
    sections: { recent: 'Son kullanılanlar', catalog: 'Katalog', typed: 'Listede yok mu?' },
    suggestedFromImei: 'IMEI’ye göre öneri',
    lastPrice: {
      purchase: 'Son alış {{amount}}',
      sale: 'Son satış {{amount}}',
    },
  },
});
