/** The drawable that plugins/withNotifee.ts adds to the Android project. */
export const NOTIFICATION_ICON_RESOURCE = 'duty_notification_icon';
