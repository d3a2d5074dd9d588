<resources>
  <color name="launcher_background">#09090E</color>
</resources>
