<resources>
  <string-array name="android_wear_capabilities" translatable="false">
    <item>sidecard_watch</item>
  </string-array>
</resources>
