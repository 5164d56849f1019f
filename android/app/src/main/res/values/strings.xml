<resources>
    <string name="app_name">Cupola</string>
</resources>
