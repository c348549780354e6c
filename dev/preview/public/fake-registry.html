<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>IMEI Sorgulama (test sayfası)</title>
    <style>
      body {
        margin: 0;
        background: #fff;
        color: #222;
        font: 15px/1.4 sans-serif;
      }
      header {
        padding: 14px 16px;
        background: #44546a;
        color: #fff;
        font-weight: bold;
      }
      main {
        padding: 16px;
      }
      input,
      select,
      button {
        box-sizing: border-box;
        width: 100%;
        margin: 4px 0 14px;
        padding: 12px;
        font: inherit;
      }
      dt {
        font-weight: bold;
      }
      dd {
        margin: 0 0 12px;
      }
    </style>
  </head>
  <body>
    <header>IMEI Sorgulama (test sayfası)</header>
    <main>
      <form>
        <label
          >IMEI Numarası <input name="imei" inputmode="numeric" pattern="\d{15}" required
        /></label>
        <label>
          Test sonucu
          <select name="status">
            <option>IMEI NUMARASI KAYITLI</option>
            <option>IMEI NUMARASI KAYITLI (Yenilenmiş cihaz)</option>
            <option>KAYITDIŞI OLDUĞU TESPİT EDİLEN IMEI</option>
            <option>KAYIT BULUNAMADI</option>
            <option>Bu IMEI numarasının başka cihazlara kopyalandığı tespit edilmiştir</option>
            <option>1 yıl veya daha uzun süredir kullanılmadığı için kapatılmış cihaz</option>
          </select>
        </label>
        <button>Sorgula</button>
      </form>
      <section hidden>
        <dl>
          <dt>IMEI</dt>
          <dd id="imei"></dd>
          <dt>Durum</dt>
          <dd id="status"></dd>
          <dt>Marka/Model</dt>
          <dd>
            Üretici: Samsung Korea, Pazar Adı: Galaxy A54 5G, Marka: Samsung, Model Bilgileri:
            SM-A546E/DS
          </dd>
        </dl>
        <button id="copy">Sonucu kopyala</button>
      </section>
    </main>
    <script type="module">
      // The preview's clipboard is a fake, so this page reads and writes it directly.
      const { fakePlatform } = parent.fakeServices;
      const form = document.querySelector('form');
      form.elements.imei.value = fakePlatform.clipboardText;

      form.addEventListener('submit', (event) => {
        event.preventDefault();
        document.querySelector('#imei').textContent = form.elements.imei.value;
        document.querySelector('#status').textContent = form.elements.status.value;
        document.querySelector('section').hidden = false;
        form.hidden = true;
      });
      document.querySelector('#copy').addEventListener('click', () => {
        const result = document.querySelector('dl');
        getSelection().selectAllChildren(result);
        fakePlatform.clipboardText = result.innerText;
      });
      document.addEventListener('copy', () => {
        fakePlatform.clipboardText = getSelection().toString();
      });
    </script>
  </body>
</html>
