<resources>
    <string name="app_name">Shiftline</string>
</resources>
