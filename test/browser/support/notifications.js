/** A `prepare` for openPhone: notifications are allowed, and noted instead of shown. */
export function recordNotifications(page) {
  return page.addInitScript(() => {
    window.notificationsShown = [];
    window.Notification = class {
      static permission = "granted";
      constructor(title) {
        window.notificationsShown.push(title);
      }
    };
  });
}

/** The titles of those shown since the page loaded. */
export function notificationsShown(page) {
  return page.evaluate(() => window.notificationsShown);
}
