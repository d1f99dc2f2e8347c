/** The join page in each language. A device has its name, and then its steps. */
export const JOIN_WORDS = {
  uz: {
    name: 'Oʻzbekcha',
    title: 'Telefonni doʻkonga ulash',
    intro:
      'Sertifikat Wi-Fi orqali oʻtadigan parol va savdolarni himoya qiladi. U bir marta oʻrnatiladi va faqat mahalliy tarmoq uchun berilgan.',
    install: 'Sertifikatni oʻrnating',
    download: 'Sertifikatni yuklab olish',
    android: [
      'Android',
      'Brauzer soʻrasa, faylni saqlab qoling.',
      'Sozlamalarni oching va qidiruvga <b>sertifikat</b> deb yozing.',
      '<b>CA sertifikati</b>, keyin <b>Baribir oʻrnatish</b> ni bosing.',
      'Yuklanmalardan <b>store-warehouse.crt</b> ni tanlang.',
    ],
    apple: [
      'iPhone, iPad',
      'Safari orqali yuklab oling va <b>Allow</b> (Разрешить) ni bosing.',
      'Sozlamalarda <b>Profile Downloaded</b> (Профиль загружен), keyin <b>Install</b> (Установить) ni bosing.',
      '<b>General › About › Certificate Trust Settings</b> (Основные › Об этом устройстве › Доверие сертификатам) da <b>Store Warehouse</b> ni yoqing.',
    ],
    windows: [
      'Windows',
      'Faylni oching va <b>Install Certificate</b> (Установить сертификат) ni bosing.',
      'Uni <b>Trusted Root Certification Authorities</b> (Доверенные корневые центры сертификации) ga joylang.',
    ],
    compare:
      'Sertifikat tafsilotlaridagi SHA-256 izi server ekranidagi yoki doʻkon egasining Sozlamalaridagi iz bilan bir xil boʻlishi kerak. Farq qilsa, sertifikatni oʻchiring.',
    start: 'Savdoni boshlang',
    open: 'Kassani ochish',
    homeScreen:
      'Soʻng brauzer menyusidan <b>Bosh ekranga qoʻshish</b> ni tanlang va yangi belgi orqali kiring. Ilova oʻrnatilgan boʻlsa, shu QR kodni ilovada skanerlang.',
    warned: 'Brauzer ulanish haqida ogohlantirsa, davom etmang: 1-qadam tugallanmagan.',
  },
  ru: {
    name: 'Русский',
    title: 'Подключение к магазину',
    intro:
      'Сертификат защищает пароли и продажи в сети Wi-Fi. Он ставится один раз и выдан только для локальной сети.',
    install: 'Установите сертификат',
    download: 'Скачать сертификат',
    android: [
      'Android',
      'Если браузер спросит, сохраните файл.',
      'Откройте Настройки и наберите в поиске <b>сертификат</b>.',
      'Нажмите <b>Сертификат ЦС</b> (или CA), затем <b>Всё равно установить</b>.',
      'Выберите в Загрузках <b>store-warehouse.crt</b>.',
    ],
    apple: [
      'iPhone, iPad',
      'Скачайте его в Safari и нажмите <b>Разрешить</b>.',
      'В Настройках нажмите <b>Профиль загружен</b>, затем <b>Установить</b>.',
      'В разделе <b>Основные › Об этом устройстве › Доверие сертификатам</b> включите <b>Store Warehouse</b>.',
    ],
    windows: [
      'Windows',
      'Откройте файл и нажмите <b>Установить сертификат</b>.',
      'Поместите его в <b>Доверенные корневые центры сертификации</b>.',
    ],
    compare:
      'Отпечаток SHA-256 в сведениях о сертификате должен совпасть с тем, что на экране сервера или в Настройках у владельца. Если он другой, удалите сертификат.',
    start: 'Начните продавать',
    open: 'Открыть кассу',
    homeScreen:
      'Затем выберите в меню браузера <b>Добавить на главный экран</b> и войдите через новый значок. Если установлено приложение, отсканируйте в нём тот же QR-код.',
    warned: 'Если браузер предупреждает о соединении, не продолжайте: шаг 1 не завершён.',
  },
  en: {
    name: 'English',
    title: 'Join the shop',
    intro:
      'A certificate keeps passwords and sales private on the Wi-Fi. It is installed once, and is made for local networks only.',
    install: 'Install the certificate',
    download: 'Download the certificate',
    android: [
      'Android',
      'If the browser asks, keep the file.',
      'Open Settings and search for <b>certificate</b>.',
      'Tap <b>CA certificate</b>, then <b>Install anyway</b>.',
      'Pick <b>store-warehouse.crt</b> in Downloads.',
    ],
    apple: [
      'iPhone, iPad',
      'Download it in Safari, and tap <b>Allow</b>.',
      'In Settings, tap <b>Profile Downloaded</b>, then <b>Install</b>.',
      'Under <b>General › About › Certificate Trust Settings</b>, turn on <b>Store Warehouse</b>.',
    ],
    windows: [
      'Windows',
      'Open the file, and click <b>Install Certificate</b>.',
      'Place it in <b>Trusted Root Certification Authorities</b>.',
    ],
    compare:
      "The SHA-256 fingerprint in the certificate's details must match the one on the server's screen, or in the owner's Setup. If it differs, remove the certificate.",
    start: 'Start selling',
    open: 'Open the till',
    homeScreen:
      "Then choose <b>Add to Home Screen</b> in the browser's menu, and sign in from the new icon. If the app is installed, scan the same QR code in it.",
    warned: 'If the browser warns about the connection, do not go on: step 1 is not finished.',
  },
};
