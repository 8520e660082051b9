<resources>
  <color name="splashscreen_background">#2563EB</color>
  <color name="iconBackground">#2563EB</color>
  <color name="colorPrimary">#2563EB</color>
  <color name="notification_icon_color">#2563EB</color>
  <color name="colorAccent">#2563EB</color>
  <color name="windowBackground">#F9FAFB</color>
</resources>
