<resources>
  <color name="splashscreen_background">#ECFEFF</color>
  <color name="colorPrimary">#0E7490</color>
</resources>