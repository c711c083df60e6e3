<resources>
  <string name="app_name">Aplomb</string>
</resources>