<resources>
  <style name="Theme.Sidecard" parent="@android:style/Theme.DeviceDefault">
    <item name="android:windowBackground">@android:color/black</item>
  </style>
</resources>
