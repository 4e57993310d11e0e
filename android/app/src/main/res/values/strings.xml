<resources>
    <string name="app_name">Pacemark</string>
</resources>
