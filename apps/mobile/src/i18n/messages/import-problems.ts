import { defineMessages } from '../define-messages';

/** Part of the `imports` messages: why a file or a row is not imported. */
export const importProblems = defineMessages({
  en: {
    fileRefusals: {
      unreadable: "This file can't be read. In Excel, save it as .xlsx without a password.",
      empty: 'This file has no rows. Choose the file that holds your stock.',
      too_large:
        'This file is too large to read. Remove its pictures and unused sheets, or split it.',
      too_many_rows: 'A file can have at most {{maxRowCount}} rows. Split it into several files.',
      too_many_columns:
        'A file can have at most {{maxColumnCount}} columns. Delete the unused ones.',
      unclosed_quote:
        'Row {{rowNumber}} has a stray quotation mark ("). Remove it, or save the file as .xlsx.',
    },
    causes: {
      already_in_store: 'Already recorded in this store.',
      duplicate_row: 'Already listed in row {{firstRowNumber}}.',
      not_in_stock: 'The file marks it as sold or out of stock.',
      totals_row: 'This is a totals row.',
      repeated_header: 'This row repeats the column titles.',
      extra_cells:
        'This row has more cells than the title row. Look for an extra comma or semicolon.',
      missing_value: 'This cell is required. Fill it in.',
      formula_error: "This cell's formula gives an error. Fix the formula, or type the value.",
      digits_lost:
        'Excel shortened this number and its last digits are lost. Import the original .xlsx file, or format the column as Text and type the number again.',
      invalid_imei: "This IMEI isn't valid. Check all 15 digits.",
      invalid_serial: 'A serial number has 4 to 30 letters and digits.',
      invalid_amount: 'Write the price in lira, such as 12500 or 12.500,00.',
      foreign_currency:
        "This price is in a foreign currency. Write it in lira, and set the cell's format to ₺ or Number.",
      invalid_date: 'Write the date with the day first, such as 25.03.2026.',
      ambiguous_date:
        'This file has dates with the month first. Write them like 25.03.2026, or import the .xlsx file.',
      future_date: "A purchase date can't be in the future.",
      invalid_storage: 'Write the storage like 128 GB or 1 TB.',
      invalid_percentage: 'Write a percentage from 1 to 100.',
      invalid_quantity: 'Write a whole number, such as 0, 12 or 2000.',
      multiple_devices: 'Each device needs its own row and IMEI.',
      unknown_condition: 'Write New, Used or Refurbished, or leave this column out.',
      unknown_status: 'Write In stock or Sold, or leave this column out.',
      invalid_text: 'This text has unreadable characters. Type it again.',
      text_too_long: 'This text is too long. Shorten it.',
    },
  },
  tr: {
    fileRefusals: {
      unreadable: "Bu dosya okunamadı. Excel'de şifresiz ve .xlsx olarak kaydedin.",
      empty: 'Bu dosya boş. Stoğunuzun bulunduğu dosyayı seçin.',
      too_large:
        'Bu dosya çok büyük. Resimleri ve kullanmadığınız sayfaları silin ya da dosyayı bölün.',
      too_many_rows: 'Dosyada en fazla {{maxRowCount}} satır olabilir. Birkaç dosyaya bölün.',
      too_many_columns:
        'Dosyada en fazla {{maxColumnCount}} sütun olabilir. Kullanmadıklarınızı silin.',
      unclosed_quote:
        '{{rowNumber}}. satırda fazladan bir tırnak işareti (") var. Silin ya da dosyayı .xlsx olarak kaydedin.',
    },
    causes: {
      already_in_store: 'Bu mağazada zaten kayıtlı.',
      duplicate_row: '{{firstRowNumber}}. satırda zaten var.',
      not_in_stock: 'Dosyada satılmış veya stok dışı görünüyor.',
      totals_row: 'Bu bir toplam satırı.',
      repeated_header: 'Bu satırda sütun başlıkları tekrarlanıyor.',
      extra_cells:
        'Bu satırda başlıktan fazla hücre var. Fazladan virgül veya noktalı virgül olabilir.',
      missing_value: 'Bu hücre boş bırakılamaz. Doldurun.',
      formula_error: 'Bu hücredeki formül hata veriyor. Formülü düzeltin ya da değeri elle yazın.',
      digits_lost:
        'Excel bu numarayı kısaltmış, son haneleri kaybolmuş. Asıl .xlsx dosyasını aktarın ya da sütunu Metin olarak biçimlendirip numarayı yeniden yazın.',
      invalid_imei: 'Bu IMEI geçerli değil. 15 hanenin tamamını kontrol edin.',
      invalid_serial: 'Seri numarası 4 ile 30 arası harf ve rakamdan oluşur.',
      invalid_amount: 'Fiyatı TL olarak, 12500 veya 12.500,00 gibi yazın.',
      foreign_currency:
        'Bu fiyat döviz olarak yazılmış. TL karşılığını yazın, hücre biçimini de ₺ veya Sayı yapın.',
      invalid_date: 'Tarihi 25.03.2026 gibi, gün başta olacak şekilde yazın.',
      ambiguous_date:
        'Bu dosyada ayı başta yazılmış tarihler var. 25.03.2026 gibi yazın ya da .xlsx dosyasını aktarın.',
      future_date: 'Alış tarihi ileri bir tarih olamaz.',
      invalid_storage: 'Hafızayı 128 GB veya 1 TB gibi yazın.',
      invalid_percentage: '1 ile 100 arasında bir yüzde yazın.',
      invalid_quantity: '0, 12 veya 2000 gibi bir tam sayı yazın.',
      multiple_devices: 'Her cihazı kendi IMEI numarasıyla ayrı satıra yazın.',
      unknown_condition: 'Sıfır, İkinci el veya Yenilenmiş yazın ya da bu sütunu aktarmayın.',
      unknown_status: 'Stokta veya Satıldı yazın ya da bu sütunu aktarmayın.',
      invalid_text: 'Bu metinde okunamayan karakterler var. Yeniden yazın.',
      text_too_long: 'Bu metin çok uzun. Kısaltın.',
    },
  },
});
