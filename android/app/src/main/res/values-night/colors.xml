<resources>
  <color name="splashscreen_background">#111827</color>
  <color name="colorAccent">#60A5FA</color>
  <color name="windowBackground">#111827</color>
</resources>
