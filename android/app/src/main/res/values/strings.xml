<resources>
    <string name="app_name">Ladlebook</string>
</resources>
