<resources>
    <string name="app_name">Kijitsu</string>
</resources>
